export const palette = {
  label: 'Search the model',
  groups: { views: 'Views', elements: 'Elements', relationships: 'Relationships' },
  fields: { name: 'Name', property: 'Property', documentation: 'Documentation', id: 'ID' },
  visitedViews: 'Recent views',
  hint: 'Search views, elements and relationships by name, ID, property or documentation.',
  exactProperty: 'Everything with exactly this property value.',
  showMore: { one: 'Show %{count} more', other: 'Show %{count} more' },
  limitReached: 'These are the best %{limit} of %{total} matches. Type more to narrow the search.',
  resultCount: { one: '%{count} match', other: '%{count} matches' },
  searching: 'Searching the model…',
  noMatches: 'No matches',
  noMatchesMessage: 'No name, ID, property or documentation contains this text. Try a part of it.',
} as const;
