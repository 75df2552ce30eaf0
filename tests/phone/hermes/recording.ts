// The VM has no network and no Intl. Node notes what each answered, and the VM gets an answer only
// to the very same question.

type Ask = (question: unknown[], real: () => unknown) => any;

export type Answers = Record<string, string[]>;

const methodsOf = (names: string[], call: (name: string, args: unknown[]) => unknown): any =>
  Object.fromEntries(names.map(name => [name, (...args: unknown[]) => call(name, args)]));

export const transportThrough = (ask: Ask, real?: any) =>
  methodsOf(['push', 'pull'], async (name, args) => ask([name, args], () => real[name](...args)));

export function intlThrough(ask: Ask, real?: any) {
  const formatter = (kind: string) =>
    function (...options: unknown[]) {
      return methodsOf(['format', 'resolvedOptions'], (name, args) =>
        ask([kind, options, name, args], () => new real[kind](...options)[name](...args)),
      );
    };
  return {NumberFormat: formatter('NumberFormat'), DateTimeFormat: formatter('DateTimeFormat')};
}

export const recordingInto =
  (answers: Answers): Ask =>
  (question, real) => {
    const given = (answers[JSON.stringify(question)] ??= []);
    const note = (answer: unknown) => (given.push(JSON.stringify(answer)), answer);
    const answer: any = real();
    return answer.then ? answer.then(note) : note(answer);
  };

export const replaying =
  (answers: Answers): Ask =>
  question => {
    const answer = answers[JSON.stringify(question)]?.shift();
    if (!answer) throw new Error(`Node never asked ${JSON.stringify(question)}`);
    return JSON.parse(answer);
  };
