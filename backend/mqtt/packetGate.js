/** Follows packet boundaries through a byte stream, reading nothing but each fixed header. */
function createHeaderScanner(onHeader) {
  let bodyLeft = 0;
  let headerBytes = 0;
  let bodyBytes = 0;

  return function scan(chunk) {
    let offset = bodyLeft;
    while (offset < chunk.length) {
      const byte = chunk[offset];
      offset += 1;
      headerBytes += 1;
      if (headerBytes === 1) continue;
      // The length follows the type byte, seven bits at a time.
      bodyBytes += (byte & 0x7f) * 128 ** (headerBytes - 2);
      if (byte & 0x80 && headerBytes < 5) continue;
      if (!onHeader(headerBytes + bodyBytes)) return false;
      offset += bodyBytes;
      headerBytes = bodyBytes = 0;
    }
    bodyLeft = offset - chunk.length;
    return true;
  };
}

/**
 * Stands between a socket and the broker, which would buffer a packet of any size and cannot
 * stop reading. `admit(packetBytes)` is asked as each packet begins; false closes the socket.
 * While `whenRoom()` gives a promise nothing is read, so TCP slows the sender down.
 * `putOff(read)` returns true if it will call `read` a moment later instead.
 */
export function gateSocket(socket, { admit, whenRoom, putOff }) {
  const scan = createHeaderScanner(admit);
  const read = socket.read.bind(socket);
  let waiting = false;
  let hasWaited = false;

  function readAgain() {
    waiting = false;
    hasWaited = true;
    socket.emit('readable');
  }

  function mustWait() {
    const room = whenRoom();
    room?.then(readAgain, readAgain);
    return Boolean(room) || (!hasWaited && putOff(readAgain));
  }

  socket.read = (size) => {
    // Reading nothing is how the stream is told to fill its own bounded buffer.
    if (size === 0 || socket.readableLength === 0) return read(size);
    if (socket.destroyed || (waiting ||= mustWait())) return null;
    hasWaited = false;
    const chunk = read(size);
    if (chunk === null || scan(chunk)) return chunk;
    socket.destroy();
    return null;
  };
}
