import {addLakeside} from './lending';
import type {Leg} from './tour';
import {openBorrower} from './tourOfficer';
import {back, chip, dismiss, drawer, home, menuItem, see, steps, tab, tap, type} from './tourSteps';

const branch: Leg = {
  title: 'an administrator runs the branch',
  begin: openPhone => openPhone('priya'),
  stops: [
    ['admin-home', 'Main', home],
    ['admin-menu', 'Main', tap('Open menu')],
    ['officers', 'Officers', steps('Officers', see('Meera'))],
    ['officer-form', 'Officers', tap('New officer')],
    [
      'officer-password',
      'Officers',
      steps(type('Full name', 'Anil Oraon'), type('Username', 'anil'), tap('Add'), see('One-time')),
    ],
    ['officer', 'Officer', steps('Done', 'Ravi')],
    ['hand-over-to', 'Officer', tap('Hand over all centers')],
    ['hand-over', 'Officer', steps('Meera', see('They move with'))],
    ['officer-reset', 'Officer', steps(dismiss, 'Reset password')],
    [
      'centers-week',
      'Centers',
      steps(dismiss, home, 'Centers', phone => phone.choose('Week view', 'checkbox')),
    ],
    ['center-form', 'CenterForm', tap('New center')],
    [
      'center-cannot-close',
      'Center',
      steps(home, 'Rampur East', 'More actions', menuItem('Close center')),
    ],
    ['admin-product', 'Product', steps(dismiss, home, 'Products', 'Starter loan')],
    ['product-form', 'ProductForm', steps(back, 'New product')],
    ['product-form-errors', 'ProductForm', tap('Save')],
    ['admin-path', 'Path', steps(home, 'Path', see('No path on this day'))],
    ['reviews-empty', 'Reviews', steps(drawer('Review list'), see('Nothing to review'))],
  ],
};

const lending: Leg = {
  title: 'an administrator lends and counts',
  async begin(openPhone, server) {
    await addLakeside(server);
    const [product] = (await server.book()).find('loanProduct', 'name', 'Starter loan');
    const terms = {productId: product.id, principal: 3000, termCount: 12, purpose: 'Two goats'};
    await server.push('meera', {
      entity: 'loanAccount',
      payload: {clientId: 'client-Amina', ...terms},
    });
    return openPhone('priya');
  },
  stops: [
    ['applications', 'LoanApplications', drawer('Loan applications')],
    ['application', 'Loan', tap(/Amina Zed/)],
    ['reject', 'Loan', tap('Reject')],
    ['disburse', 'Loan', steps(dismiss, 'Approve', 'Disburse')],
    [
      'totals',
      'Totals',
      steps(dismiss, drawer('Collection totals'), chip('30 days'), see('Repayments')),
    ],
    ['totals-empty', 'Totals', steps(chip('Today'), see('Nothing was collected'))],
    ['totals-period', 'Totals', chip('Other')],
    ['admin-loan', 'Loan', steps(dismiss, openBorrower, tab('Accounts'), tap(/outstanding/))],
    ['correction', 'Loan', steps(chip('Repayments'), 'Correct ')],
    ['admin-savings', 'Savings', steps(dismiss, back, tap(/Balance/))],
    ['withdrawal', 'Savings', tap('Withdraw')],
    ['settings', 'Settings', steps(dismiss, drawer('Branch settings'))],
  ],
};

export const ADMIN_LEGS = [branch, lending];
