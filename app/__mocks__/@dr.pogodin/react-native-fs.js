// react-native-fs on a temporary folder, with the refusals of its stricter platform.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const root = fs.mkdtempSync(path.join(os.tmpdir(), 'phone-'));
global.afterAll(() => fs.rmSync(root, {recursive: true}));

function folder(name) {
  fs.mkdirSync(path.join(root, name));
  return path.join(root, name);
}

module.exports = {
  CachesDirectoryPath: folder('Caches'),
  DocumentDirectoryPath: folder('Documents'),
  ExternalDirectoryPath: folder('External'),
  LibraryDirectoryPath: folder('Library'),
  TemporaryDirectoryPath: folder('tmp'),
  exists: async file => fs.existsSync(file),
  mkdir: async file => fs.mkdirSync(file, {recursive: true}),
  readdir: async file => fs.readdirSync(file),
  stat: async file => fs.statSync(file),
  writeFile: async (file, content, encoding) => fs.writeFileSync(file, content, encoding),
  unlink: async file => fs.rmSync(file, {recursive: true}),
  async moveFile(from, to) {
    if (fs.existsSync(to)) {
      throw new Error('An item with the same name already exists.');
    }
    fs.renameSync(from, to);
  },
  read: async (file, length, position, encoding) =>
    fs.readFileSync(file).toString(encoding, position, position + length),
  readFile: async (file, encoding) => fs.readFileSync(file, encoding),
};
