export const browser = {
  label: 'Model browser',
  openModelProperties: 'Properties of the model %{name}',
  tabsLabel: 'Content of the model',
  tabs: { views: 'Views %{total}', elements: 'Elements %{total}' },
  filter: { views: 'Filter views', elements: 'Filter elements' },
  empty: { views: 'No views', elements: 'No elements' },
  emptyMessage: {
    views: 'Everything in this model is listed under Elements.',
    elements: 'The file does not define any ArchiMate elements.',
  },
  noMatches: 'No matches',
  noMatchesMessage: 'The filter looks at names only.',
  unnamedFolder: 'Unnamed folder',
  viewCount: { one: 'On %{count} view', other: 'On %{count} views' },
  onNoView: 'Not on any view',
  groupLabel: {
    views: { one: '%{name}, %{count} view', other: '%{name}, %{count} views' },
    elements: { one: '%{name}, %{count} element', other: '%{name}, %{count} elements' },
  },
} as const;
