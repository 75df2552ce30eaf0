import type {HostInstance} from 'react-native';

type Stop = {name: string; view: HostInstance; takesTyping: boolean; focus(): void};

const placeOf = (stop: Stop) =>
  new Promise<{stop: Stop; left: number; top: number}>(resolve =>
    stop.view.measureInWindow((left, top) => resolve({stop, left, top})),
  );

/** A form's fields as they stand on the screen, since they come and go in no set order. */
export function createFocusOrder() {
  const stops = new Set<Stop>();

  async function inOrder() {
    const places = await Promise.all([...stops].map(placeOf));
    return places.sort((a, b) => a.top - b.top || a.left - b.left).map(({stop}) => stop);
  }

  return {
    add(stop: Stop) {
      stops.add(stop);
      return () => void stops.delete(stop);
    },
    has: (name: string) => [...stops].some(stop => stop.name === name),
    /** Resolves to false when no field follows. */
    async focusAfter(name: string) {
      const typed = (await inOrder()).filter(stop => stop.takesTyping);
      const next = typed[typed.findIndex(stop => stop.name === name) + 1];
      next?.focus();
      return next !== undefined;
    },
    async focusFirst(isWanted: (name: string) => boolean) {
      (await inOrder()).find(stop => isWanted(stop.name))?.focus();
    },
  };
}

export type FocusOrder = ReturnType<typeof createFocusOrder>;
