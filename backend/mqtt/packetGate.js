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
 */
export function gateSocket(socket, { admit, whenRoom }) {
  const scan = createHeaderScanner(admit);
  const read = socket.read.bind(socket);
  let waiting = false;

  function readAgain() {
    waiting = false;
    socket.emit('readable');
  }

  socket.read = (size) => {
    // The stream calls read(0) itself, to fill its own bounded buffer.
    if (size === 0) return read(0);
    if (waiting || socket.destroyed) return null;
    const room = whenRoom();
    if (room) {
      waiting = true;
      room.then(readAgain, readAgain);
      return null;
    }
    const chunk = read(size);
    if (chunk === null || scan(chunk)) return chunk;
    socket.destroy();
    return null;
  };
}
