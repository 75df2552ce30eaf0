import type {Catalog} from '@field/core/locales/languages';
import {version} from '../../../package.json';
import {buildSettings} from '../../device/buildSettings';
import {deviceName} from '../../device/deviceName';
import {phoneState} from '../../device/phoneState';
import type {SettingsPage} from '../../device/settings.types';
import {t} from '../../locales/i18n';

export type CheckName = keyof Catalog['phoneCheck']['name'];
export type Verdict = keyof Catalog['phoneCheck']['verdict'];

/** `cause` is a library's own error, for whoever reads the report. */
export type Finding = {
  code: keyof Catalog['phoneCheck']['finding'];
  value?: number;
  cause?: string;
};

/** It has no finding while it is under way. */
export type CheckResult = {name: CheckName; finding?: Finding};

export const MEANINGS: Record<Finding['code'], {verdict: Verdict; settings?: SettingsPage}> = {
  stored: {verdict: 'works'},
  littleSpace: {verdict: 'warning'},
  notStored: {verdict: 'fault'},
  keyKept: {verdict: 'works'},
  keyLost: {verdict: 'fault'},
  encrypts: {verdict: 'works'},
  noEncryption: {verdict: 'fault'},
  cameraAllowed: {verdict: 'untried'},
  photoTaken: {verdict: 'works'},
  cameraDenied: {verdict: 'warning', settings: 'app'},
  noPhoto: {verdict: 'fault'},
  notifies: {verdict: 'works'},
  noNotifications: {verdict: 'warning', settings: 'app'},
  unrestricted: {verdict: 'works'},
  restricted: {verdict: 'warning', settings: 'battery'},
  reached: {verdict: 'works'},
  notReached: {verdict: 'warning'},
  notAdmitted: {verdict: 'fault'},
  located: {verdict: 'works'},
  rough: {verdict: 'warning'},
  noSignal: {verdict: 'warning'},
  denied: {verdict: 'warning', settings: 'app'},
  approximate: {verdict: 'warning', settings: 'app'},
  switchedOff: {verdict: 'warning', settings: 'location'},
};

export const findingText = ({code, value = 0}: Finding) => t(`phoneCheck.finding.${code}`, {value});

function reportLine({name, finding}: CheckResult) {
  const title = t(`phoneCheck.name.${name}`);
  if (!finding) return `${title}: ${t('phoneCheck.verdict.untried')}`;
  const verdict = t(`phoneCheck.verdict.${MEANINGS[finding.code].verdict}`);
  return `${title}: ${verdict}. ${findingText(finding)}${finding.cause ? ` [${finding.cause}]` : ''}`;
}

export const reportOf = (results: CheckResult[]) =>
  [
    t('common.appName'),
    t('phoneCheck.build', {version, build: buildSettings.buildNumber}),
    phoneState.system ? `${deviceName()}, ${phoneState.system}` : t('phoneCheck.browser'),
    '',
    ...results.map(reportLine),
  ].join('\n');
