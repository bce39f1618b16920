// A browser speaks only changes to a live region that was in the page beforehand.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('role', 'log');
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0';

/** Each call adds a new node, so the same words twice in a row are spoken twice. */
export const announce = (words) => region.replaceChildren(words);
