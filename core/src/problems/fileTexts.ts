/** Why a file is refused, or could not be sent. */
export const fileTexts = {
  fileEmpty: '“{{name}}” is empty. Choose another file, or take a photo.',
  fileTooLarge: '“{{name}}” is larger than {{max}} MB. Choose a smaller file, or take a photo.',
  fileType: '“{{name}}” is not a JPEG, PNG, WebP or PDF file. Choose one that is.',
  fileNotAsClaimed:
    '“{{name}}” is damaged, or is not the type that its name says. Choose another file.',
  fileLost: 'The file is no longer on this phone. Delete this, and add it again.',
  documentIdTaken: 'Another document already has this id.',
};
