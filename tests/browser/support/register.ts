import {catalogOf} from '@field/core/locales/languages';
import {addDaysTo, dayOf, weekdayOf} from '@field/core/values/dates';
import {toTypedDate} from '@field/core/values/typedDates';
import type {Phone} from './phone';

/** A center that meets today, ten weeks after its loans were paid out. Anjum's birth year is mistyped. */
export function registerAsKept(product: string): string {
  const today = dayOf(Date.now(), 'Asia/Kolkata');
  const center = `Silao Bazar,${catalogOf('en').calendar.shortWeekdays[weekdayOf(today)]},10.00 am,R. Kumar,Jasmine`;
  const lent = (amount: string) =>
    `${product},"${amount}/-",52,${toTypedDate(addDaysTo(today, -70), 'IN')}`;
  return `Nalanda Mahila Samiti: member and loan register

Sl,Centre,Recovery Day,Time,CO Name,JLG,Member Code,MEMBER NAME ,W/O,Sex,D.O.B,Village,Scheme,Disburse Amt,Period,Disb. Date,Balance,Savings
1,${center},S-71,Phulwa Devi,Kesho Manjhi,F,04/02/1981,Silao,${lent('13,000')},"10,750.00",310
2,${center},S-72,Anjum Ara,Md. Sabir,F,27/09/1893,Silao,${lent('26,000')},"22,500.00",Nil
3,${center},S-73,Kaushalya,Ramu Paswan,F,01/01/1970,Silao,-,-,-,-,-,"1,250"
,Total,,,,,,,,,,,,,,,"33,250",`;
}

export async function chooseRegister(phone: Phone, button: string, text: string) {
  phone.typed.add(`nalanda.csv ${text}`);
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(button);
  await (
    await chooser
  ).setFiles({name: 'nalanda.csv', mimeType: 'text/csv', buffer: Buffer.from(text)});
}
