function parseTable(text: string): Map<string, string> {
  const pairs = text.trim().split(/\s+/);
  return new Map(pairs.map((pair) => pair.split('=') as [string, string]));
}

/** The spellings that Hinglish menus use, not a scholarly romanization. */
const CONSONANTS = parseTable(`
  क=k ख=kh ग=g घ=gh ङ=n च=ch छ=chh ज=j झ=jh ञ=n ट=t ठ=th ड=d ढ=dh ण=n त=t थ=th द=d ध=dh न=n
  प=p फ=ph ब=b भ=bh म=m य=y र=r ल=l ळ=l व=v श=sh ष=sh स=s ह=h
`);

/** Independent vowels, vowel signs, nasal signs, and the virama, which removes the vowel. */
const OTHER_CHARACTERS = parseTable(`
  अ=a आ=a इ=i ई=i उ=u ऊ=u ऋ=ri ए=e ऐ=ai ओ=o औ=au ऑ=o
  ा=a ि=i ी=i ु=u ू=u ृ=ri े=e ै=ai ो=o ौ=au ॉ=o ॅ=a ं=n ँ=n ्=
`);

const NUKTA = /\u093c/g;
/** A consonant has an inherent "a" before another letter or a nasal sign, but not at a word's end. */
const CONSONANT_WITH_INHERENT_VOWEL = /[\u0915-\u0939](?=[\u0901-\u0939])/g;
const DEVANAGARI_CHARACTER = /[\u0900-\u097f]/g;

/** Writes the Devanagari in `text` in Latin letters: "कढ़ाई चिकन" gives "kadhai chikan". */
export function transliterateDevanagari(text: string): string {
  return text
    .normalize('NFD')
    .replace(NUKTA, '')
    .replace(CONSONANT_WITH_INHERENT_VOWEL, '$&a')
    .replace(
      DEVANAGARI_CHARACTER,
      (character) => CONSONANTS.get(character) ?? OTHER_CHARACTERS.get(character) ?? '',
    )
    .normalize('NFC');
}
