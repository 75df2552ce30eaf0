const words = (text: string) => text.trim().split(/\s+/);

export const WOMEN = words(`
  Anita Archana Babita Chanda Deepa Farida Gita Guddi Hema Indu Jyoti Kamla Kanchan Kiran Lalita
  Lata Madhu Mamta Manju Meena Najma Neelam Nirmala Nisha Parvati Poonam Pushpa Radha Rekha Renu
  Rina Rukhsana Sabina Sangita Sarita Savitri Shabnam Shanti Shobha Soni Suman Urmila Usha Vimla`);

export const MEN = words(`
  Ajay Amit Anil Arjun Dinesh Imran Mahesh Manoj Mohan Mukesh Pappu Rajesh Ramesh Salim Sanjay
  Santosh Shankar Suresh Umesh Vijay`);

export const SURNAMES = words(`
  Ansari Bano Begum Bharti Chaudhary Das Devi Gupta Khatoon Kumari Kushwaha Mahto Mandal Manjhi
  Mehta Paswan Paul Pawar Prasad Rajak Ram Rao Sah Shaikh Sharma Singh Sinha Thakur Verma Yadav`);

export const VILLAGES = words(`
  Rampur Belaganj Chandauti Dobhi Fatehpur Gurua Imamganj Khizarsarai Konch Manpur Mohanpur Paraiya
  Sherghati Tankuppa Tekari Wazirganj Amas Atri Barachatti Dumaria`);

export const QUARTERS = words('East West North South Bazaar Tola Chowk Ghat Dih Bigha');

export const GROUP_NAMES = words('Lotus Rose Jasmine Marigold Tulsi Champa');

export const OCCUPATIONS = words('Farmer Mason Driver Tailor Shopkeeper Labourer Carpenter');

export const LANDMARKS = [
  'Behind the school',
  'Near the hand pump',
  'Opposite the temple',
  'By the pond',
];

export const MEETING_PLACES = [
  'Veranda of the primary school',
  'Under the banyan tree',
  'Village hall',
];

export const PURPOSES = [
  'Buy a goat',
  'Stock for the shop',
  'Seed and fertiliser',
  'Sewing machine',
];

export const VISIT_NOTES = ['Business is running well', 'Checked the stock', 'Not at home'];
