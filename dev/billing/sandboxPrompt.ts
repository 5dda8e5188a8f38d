interface SandboxQuestion {
  message: string;
  choices: { title: string; subtitle: string; choose(): void }[];
  dismiss(): void;
}

let question: SandboxQuestion | null = null;
const watchers = new Set<() => void>();

function show(next: SandboxQuestion | null) {
  question = next;
  watchers.forEach((watcher) => watcher());
}

/** Joins the sandbox store, which asks, to the sheet, which shows the question. */
export const sandboxPrompt = {
  current: () => question,

  subscribe(watcher: () => void) {
    watchers.add(watcher);
    return () => void watchers.delete(watcher);
  },

  /** `choices` maps each title to its explanation. Resolves with null if the sheet is closed. */
  ask: <Title extends string>(message: string, choices: Record<Title, string>) =>
    new Promise<Title | null>((resolve) => {
      const answer = (title: Title | null) => {
        show(null);
        resolve(title);
      };
      show({
        message,
        choices: (Object.keys(choices) as Title[]).map((title) => ({
          title,
          subtitle: choices[title],
          choose: () => answer(title),
        })),
        dismiss: () => answer(null),
      });
    }),
};
