import {isSimilarName, soundKey} from './nameSounds';
import {foldForSearch} from './text';

const keysOf = (words: string) => new Set(foldForSearch(words).split(' ').map(soundKey));

test.each([
  'Somri Somari सोमरी',
  'Laxmi Lakshmi Lakshmee लक्ष्मी লক্ষ্মী లక్ష్మి ಲಕ್ಷ್ಮಿ ലക്ഷ്മി லக்ஷ்மி લક્ષ્મી ଲକ୍ଷ୍ମୀ',
  'Chandni चांदनी चाँदनी चान्दनी',
  'Champa चंपा चम्पा',
  'Devi Debi देवी দেবী',
  'Singh सिंह ਸਿੰਘ',
  'Zarina Jareena ज़रीना जरीना',
  'Phoolwati Fulvati फूलवती',
  'Gyanti Dnyanti ज्ञानती',
  'Krishna कृष्णा',
  'Rao राव',
  'Begum बेगम',
  'Ahmed Ahmad अहमद',
  'Mehtab महताब',
  'Quadir Qadir क़ादिर',
  'Monica मोनिका',
  'Anjali अञ्जलि अंजली',
  'Munni मुन्नी मुन्\u200dनी',
])('%s are one name', words => expect(keysOf(words).size).toBe(1));

test.each([
  'Rina Rana Rani Runa',
  'Sita Gita सीमा',
  'Anita Nita Sunita',
  'Rajni Ragini',
  '11 1',
  '李 王',
])('%s are different names', words => expect(keysOf(words).size).toBe(words.split(' ').length));

it.each([
  ['Sunita Devi', 'Suneeta Devi', true],
  ['Sunita Devi', 'DEVI sunitha', true],
  ['Sunita Devi', 'Sunitadevi', true],
  ['Sunita Devi', 'Sunita Kumari Devi', true],
  ['Laxmi Bai', 'Lakshmi Bai', true],
  ['Pooja Yadav', 'Puja Yadaw', true],
  ['Mohammed Ali', 'Mohamad Ali', true],
  ['María Pérez', 'Maria Peres', true],
  ['सुनीता देवी', 'सुनिता देवी', true],
  ['Somri Devi', 'सोमरी देवी', true],
  ['Usha Kanta Singh', 'उषाकांता सिंह', true],
  ['Sita Devi', 'गीता देवी', false],
  ['Sunita Devi', 'Gita Devi', false],
  ['Sunita Devi', 'Anita Devi', false],
  ['Sita Devi', 'Sima Devi', false],
  ['Kavita Devi', 'Savita Devi', false],
  ['Sunita Devi', 'Sunita Kumari', false],
  ['Sunita Devi', 'Devi', false],
  ['Sunita Devi', 'Devi Devi', false],
  ['गीता देवी', 'सीता देवी', false],
  ['', '', false],
  ['', 'Sunita', false],
])('isSimilarName(%j, %j) is %s', (a, b, expected) => {
  expect(isSimilarName(a, b)).toBe(expected);
  expect(isSimilarName(b, a)).toBe(expected);
});
