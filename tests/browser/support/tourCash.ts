import {addLakeside, atLakeside, payAtBranch, submitSheet} from './lending';
import type {Leg} from './tour';
import {
  back,
  chip,
  dismiss,
  drawer,
  home,
  online,
  search,
  see,
  steps,
  switchTo,
  tap,
  type,
} from './tourSteps';

let receiptHeading = '';

export const CASH_LEGS: Leg[] = [
  {
    title: "An officer's cash",
    async begin(openPhone, server) {
      await addLakeside(server);
      const pin = {lat: 24.79, lng: 85, landmark: 'By the well'};
      const shop = {
        clientId: 'client-Amina',
        type: 'business',
        village: 'Rampur',
        district: 'Gaya',
      };
      await server.push('priya', {entity: 'address', payload: {...shop, ...pin}});
      return atLakeside(openPhone);
    },
    stops: [
      ['sheet-owed', 'Sheet', type('Collected from Amina Zed', '30')],
      [
        'sheet-receipts',
        'Sheet',
        steps(submitSheet, phone => phone.button(/^Receipt for/).scrollIntoViewIfNeeded()),
      ],
      ['profile-payment', 'Client', steps('Amina Zed')],
      ['overdue', 'Overdue', steps(home, 'Overdue')],
      ['overdue-pin', 'Overdue', tap('Pin of Amina Zed')],
      ['payment', 'Overdue', steps(dismiss, 'Take payment from Amina Zed', chip('Mobile money'))],
      [
        'receipt',
        'Receipt',
        steps(chip('Cash'), tap('Save'), async phone => {
          receiptHeading = await phone.text(/^Receipt \d/).innerText();
        }),
      ],
      ['home-cash', 'Main', home],
      ['cash-today', 'CashToday', steps('Cash today')],
      [
        'handover',
        'Handover',
        steps(
          (_, server) => payAtBranch(server, 950),
          online,
          phone => phone.sync(),
          switchTo('priya'),
          drawer('Handover'),
          see('Phone synced'),
        ),
      ],
      ['officer-cash', 'OfficerCash', steps('Meera')],
      ['handover-count', 'OfficerCash', steps('Record handover', type('Amount counted', '250'))],
      [
        'find-receipt',
        'FindReceipt',
        steps(
          tap('Save'),
          see('since the handover'),
          back,
          drawer('Find a receipt'),
          phone => search(receiptHeading)(phone),
          see('has yet to post'),
        ),
      ],
      [
        'dismiss-cash',
        'Reviews',
        steps(drawer('Review list'), tap('Dismiss'), see('still owe the ₹50.00')),
      ],
    ],
  },
];
