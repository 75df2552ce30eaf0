import {useEffect, useState} from 'react';
import {useWorkspace} from '../../components/context/workspace';
import type {CheckName, CheckResult, Finding} from './findings';
import {CHECK_NAMES, runCheck} from './phoneChecks';

const UNDER_WAY: CheckResult[] = CHECK_NAMES.map(name => ({name}));

const withFinding = (name: CheckName, finding?: Finding) => (results: CheckResult[]) =>
  finding
    ? results.map(result => (result.name === name ? {name, finding} : result))
    : results.filter(result => result.name !== name);

/** Runs the checks one at a time, since a phone shows only one permission prompt at once. */
export function usePhoneChecks() {
  const {api} = useWorkspace();
  const [results, setResults] = useState(UNDER_WAY);
  const [round, setRound] = useState(0);

  useEffect(() => {
    let isWanted = true;
    async function runAll() {
      for (const name of CHECK_NAMES) {
        const finding = await runCheck(name, api);
        if (!isWanted) return;
        setResults(withFinding(name, finding));
      }
    }
    void runAll();
    return () => {
      isWanted = false;
    };
  }, [api, round]);

  return {
    results,
    note: (name: CheckName, finding: Finding) => setResults(withFinding(name, finding)),
    checkAgain() {
      setResults(UNDER_WAY);
      setRound(round + 1);
    },
  };
}
