/** The English names of the standard viewpoints, by the IDs that native files use. Exchange files use the names. */
export const VIEWPOINT_NAMES = {
  organization: 'Organization',
  business_process_cooperation: 'Business Process Cooperation',
  product: 'Product',
  application_cooperation: 'Application Cooperation',
  application_structure: 'Application Structure',
  application_usage: 'Application Usage',
  implementation_deployment: 'Implementation and Deployment',
  technology: 'Technology',
  technology_usage: 'Technology Usage',
  information_structure: 'Information Structure',
  service_realization: 'Service Realization',
  physical: 'Physical',
  layered: 'Layered',
  stakeholder: 'Stakeholder',
  goal_realization: 'Goal Realization',
  requirements_realization: 'Requirements Realization',
  motivation: 'Motivation',
  strategy: 'Strategy',
  capability: 'Capability Map',
  value_stream: 'Value Stream',
  outcome_realization: 'Outcome Realization',
  resource: 'Resource Map',
  project: 'Project',
  migration: 'Migration',
  implementation_migration: 'Implementation and Migration',
} as const;

type ViewpointId = keyof typeof VIEWPOINT_NAMES;

const VIEWPOINT_IDS = Object.keys(VIEWPOINT_NAMES) as ViewpointId[];

/** Returns `undefined` if `idOrName` is not the ID or the English name of a standard viewpoint. */
export function findViewpointId(idOrName: string): ViewpointId | undefined {
  return VIEWPOINT_IDS.find((id) => id === idOrName || VIEWPOINT_NAMES[id] === idOrName);
}
