export const SHORTCUTS = [
  { key: 'n', screen: 'NewTask', label: 'tasks.add' },
  { key: '/', screen: 'Search', label: 'search.title' },
  { key: 'r', screen: 'Review', label: 'review.title' },
] as const;
