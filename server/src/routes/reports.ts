import {collectionReportSchema, periodSchema} from '@field/core/collections/totals';
import {portfolioReportSchema} from '@field/core/reports/portfolio';
import {weeklyReportSchema} from '@field/core/reports/weeks';
import type {Routes} from './routes';
import {sendJson} from './sendJson';

export const reportRoutes: Routes = (api, {now, runJob}) => {
  api.get(
    '/reports/portfolio',
    {
      config: {adminOnly: true},
      schema: {
        summary: "The branch's loans, arrears, savings and dues as of today, and each center's",
        response: {200: portfolioReportSchema},
      },
    },
    ({caller: {branchId}}, reply) =>
      sendJson(reply, runJob('portfolioReport', {branchId, now: now()})),
  );

  api.get(
    '/reports/weeks',
    {
      config: {adminOnly: true},
      schema: {
        summary: 'Repayments and deposits in each of the last twelve weeks',
        response: {200: weeklyReportSchema},
      },
    },
    ({caller: {branchId}}, reply) =>
      sendJson(reply, runJob('weeklyReport', {branchId, now: now()})),
  );

  api.get(
    '/reports/collections',
    {
      config: {adminOnly: true},
      schema: {
        summary: 'Repayments and deposits by day, officer and center, and those entered late',
        querystring: periodSchema,
        response: {200: collectionReportSchema},
      },
    },
    ({caller: {branchId}, query}, reply) =>
      sendJson(reply, runJob('collectionReport', {branchId, ...query})),
  );
};
