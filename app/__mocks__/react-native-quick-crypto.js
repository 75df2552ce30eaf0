// Node's Web Crypto, in place of the library's native one.
const {Buffer} = require('node:buffer');
const {subtle} = require('node:crypto');

module.exports = {
  subtle,
  bufferToString: (buffer, encoding) => Buffer.from(buffer).toString(encoding),
  stringToBuffer: (text, encoding) => Uint8Array.from(Buffer.from(text, encoding)).buffer,
};
