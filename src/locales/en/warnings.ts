export const warnings = {
  title: 'Warnings',
  subtitle: 'The rest of the model is intact.',
  details: 'Details',
  dismiss: 'Dismiss warning',
  summary: {
    brokenReference: { one: '%{count} broken reference', other: '%{count} broken references' },
    unknownType: { one: '%{count} unknown type', other: '%{count} unknown types' },
    largeModel: { one: 'Large model: %{count} element', other: 'Large model: %{count} elements' },
  },
  sections: {
    largeModel: 'Size',
    unknownType: 'Unknown types',
    missingImage: 'Missing images',
    duplicateId: 'Duplicate IDs',
    brokenReference: 'Broken references',
  },
  skipped: {
    relationship: 'A relationship was left out',
    node: 'A shape was left out',
    connection: 'A connection was left out',
  },
  onView: 'View: %{view}',
  missingId: 'It refers to the missing item %{missingId}.',
  unknownType: {
    one: '%{count} item has this type. It is drawn as a plain box or line.',
    other: '%{count} items have this type. They are drawn as plain boxes or lines.',
  },
  missingImage: 'The image is not in the file or cannot be read. Its shape is drawn without it.',
  duplicateId: 'Several items have this ID. Only the first is used.',
  largeModel: 'Opening and searching can take longer.',
} as const;
