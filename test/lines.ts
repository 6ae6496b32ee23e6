// Frames test lines without the app's own checksum code, so that the two check each other.
const xor = (text) => [...text].reduce((sum, character) => sum ^ character.charCodeAt(0), 0).toString(16).toUpperCase().padStart(2, '0');

export const exp = (body) => `#${body}*${xor(`#${body}`)}\r\n`;
export const nmea = (body) => `$${body}*${xor(body)}\r\n`;
export const ack = (line) => exp(`ACK,${line.trim().slice(-2)}`);
export const activeMark = (name) => exp(`M,ACTIVE,${name},50.1,-1.2,P`);
