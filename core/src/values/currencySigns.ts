/** The narrow signs of Unicode's CLDR. Hermes ignores `narrowSymbol`, so `Intl` cannot give them. */
// prettier-ignore
export const CURRENCY_SIGNS: Record<string, string> = {
  AFN: '؋', AMD: '֏', AOA: 'Kz', ARS: '$', AUD: '$', AZN: '₼', BAM: 'KM', BBD: '$', BDT: '৳',
  BIF: 'FBu', BMD: '$', BND: '$', BOB: 'Bs', BRL: 'R$', BSD: '$', BWP: 'P', BZD: '$', CAD: '$',
  CLP: '$', CNY: '¥', COP: '$', CRC: '₡', CUP: '$', CZK: 'Kč', DKK: 'kr', DOP: '$', EGP: 'E£',
  ERN: 'Nfk', EUR: '€', FJD: '$', FKP: '£', GBP: '£', GEL: '₾', GHS: 'GH₵', GIP: '£', GMD: 'D',
  GNF: 'FG', GTQ: 'Q', GYD: '$', HKD: '$', HNL: 'L', HUF: 'Ft', IDR: 'Rp', ILS: '₪', INR: '₹',
  ISK: 'kr', JMD: '$', JPY: '¥', KES: 'Ksh', KGS: '⃀', KHR: '៛', KMF: 'CF', KPW: '₩', KRW: '₩',
  KYD: '$', KZT: '₸', LAK: '₭', LBP: 'L£', LKR: 'Rs', LRD: '$', MGA: 'Ar', MMK: 'K', MNT: '₮',
  MOP: 'MOP$', MUR: 'Rs', MVR: 'Rf', MWK: 'MK', MXN: '$', MYR: 'RM', NAD: '$', NGN: '₦',
  NIO: 'C$', NOK: 'kr', NPR: 'Rs', NZD: '$', PGK: 'K', PHP: '₱', PKR: 'Rs', PLN: 'zł', PYG: '₲',
  RON: 'lei', RUB: '₽', RWF: 'RF', SBD: '$', SCR: 'SR', SEK: 'kr', SGD: '$', SHP: '£', SLE: 'Le',
  SRD: '$', SSP: '£', STN: 'Db', SYP: '£', SZL: 'E', THB: '฿', TOP: 'T$', TRY: '₺', TTD: '$',
  TWD: '$', TZS: 'TSh', UAH: '₴', UGX: 'USh', USD: '$', UYU: '$', VND: '₫', VUV: 'VT',
  WST: 'WS$', XAF: 'FCFA', XCD: '$', XCG: 'Cg.', XOF: 'F\u202fCFA', XPF: 'CFPF', ZAR: 'R',
  ZMW: 'ZK',
};
