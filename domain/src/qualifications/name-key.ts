/** The form in which two spellings of one qualification's name are equal. */
export function getNameKey(name: string): string {
  // An iPhone's keyboard turns ' into ’, and a word processor - into –.
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Pd}_'‘’]+/gu, '');
}
