import type { ElementType } from '@/lib/model/element-types';
import { BOX_FIGURES } from './box-figures';
import { CORE_FIGURES } from './core-figures';
import { EXTENSION_FIGURES } from './extension-figures';
import type { Figure } from './figure';
import type { Icon } from './icon';
import { ICONS } from './icons';
import { OBJECT_FIGURES } from './object-figures';
import { STRETCHED_FIGURES } from './stretched-figures';

interface ElementNotation {
  readonly figure: Figure;
  readonly icon: Icon;
  /** Absent if the type has one figure, and for Grouping, whose tab depends on its label. */
  readonly alternativeFigure?: Figure;
}

const ALTERNATIVE_FIGURES = { ...STRETCHED_FIGURES, ...CORE_FIGURES, ...EXTENSION_FIGURES };

function defineNotation(
  corners: keyof typeof BOX_FIGURES,
  icon: keyof typeof ICONS,
  alternativeFigure: keyof typeof ALTERNATIVE_FIGURES,
): ElementNotation {
  return {
    figure: BOX_FIGURES[corners],
    icon: ICONS[icon],
    alternativeFigure: ALTERNATIVE_FIGURES[alternativeFigure],
  };
}

export const ELEMENT_NOTATIONS: Readonly<Record<ElementType, ElementNotation>> = {
  Resource: defineNotation('square', 'resource', 'resource'),
  Capability: defineNotation('round', 'capability', 'capability'),
  ValueStream: defineNotation('round', 'valueStream', 'valueStream'),
  CourseOfAction: defineNotation('round', 'courseOfAction', 'courseOfAction'),
  BusinessActor: defineNotation('square', 'actor', 'actor'),
  BusinessRole: defineNotation('square', 'role', 'cylinder'),
  BusinessCollaboration: defineNotation('square', 'collaboration', 'collaboration'),
  BusinessInterface: defineNotation('square', 'interface', 'interface'),
  BusinessProcess: defineNotation('round', 'process', 'process'),
  BusinessFunction: defineNotation('round', 'function', 'function'),
  BusinessInteraction: defineNotation('round', 'interaction', 'interaction'),
  BusinessEvent: defineNotation('round', 'event', 'event'),
  BusinessService: defineNotation('round', 'service', 'service'),
  BusinessObject: defineNotation('square', 'object', 'object'),
  Contract: defineNotation('square', 'contract', 'contract'),
  Representation: defineNotation('square', 'representation', 'representation'),
  Product: defineNotation('square', 'product', 'product'),
  ApplicationComponent: defineNotation('square', 'component', 'component'),
  ApplicationCollaboration: defineNotation('square', 'collaboration', 'collaboration'),
  ApplicationInterface: defineNotation('square', 'interface', 'interface'),
  ApplicationFunction: defineNotation('round', 'function', 'function'),
  ApplicationInteraction: defineNotation('round', 'interaction', 'interaction'),
  ApplicationProcess: defineNotation('round', 'process', 'process'),
  ApplicationEvent: defineNotation('round', 'event', 'event'),
  ApplicationService: defineNotation('round', 'service', 'service'),
  DataObject: defineNotation('square', 'object', 'object'),
  Node: defineNotation('square', 'node', 'node'),
  Device: defineNotation('square', 'device', 'device'),
  SystemSoftware: defineNotation('square', 'systemSoftware', 'systemSoftware'),
  TechnologyCollaboration: defineNotation('square', 'collaboration', 'collaboration'),
  TechnologyInterface: defineNotation('square', 'interface', 'interface'),
  Path: defineNotation('square', 'path', 'path'),
  CommunicationNetwork: defineNotation('square', 'communicationNetwork', 'communicationNetwork'),
  TechnologyFunction: defineNotation('round', 'function', 'function'),
  TechnologyProcess: defineNotation('round', 'process', 'process'),
  TechnologyInteraction: defineNotation('round', 'interaction', 'interaction'),
  TechnologyEvent: defineNotation('round', 'event', 'event'),
  TechnologyService: defineNotation('round', 'service', 'service'),
  Artifact: defineNotation('square', 'artifact', 'artifact'),
  Equipment: defineNotation('square', 'equipment', 'equipment'),
  Facility: defineNotation('square', 'facility', 'facility'),
  DistributionNetwork: defineNotation('square', 'distributionNetwork', 'distributionNetwork'),
  Material: defineNotation('square', 'material', 'material'),
  Stakeholder: defineNotation('cut', 'stakeholder', 'cylinder'),
  Driver: defineNotation('cut', 'driver', 'driver'),
  Assessment: defineNotation('cut', 'assessment', 'assessment'),
  Goal: defineNotation('cut', 'goal', 'goal'),
  Outcome: defineNotation('cut', 'outcome', 'outcome'),
  Principle: defineNotation('cut', 'principle', 'principle'),
  Requirement: defineNotation('cut', 'requirement', 'requirement'),
  Constraint: defineNotation('cut', 'constraint', 'constraint'),
  Meaning: defineNotation('cut', 'meaning', 'meaning'),
  Value: defineNotation('cut', 'value', 'ellipse'),
  WorkPackage: defineNotation('round', 'workPackage', 'workPackage'),
  Deliverable: defineNotation('square', 'deliverable', 'deliverable'),
  ImplementationEvent: defineNotation('round', 'event', 'event'),
  Plateau: defineNotation('square', 'plateau', 'plateau'),
  Gap: defineNotation('square', 'gap', 'gap'),
  Location: defineNotation('square', 'location', 'location'),
  Grouping: { figure: OBJECT_FIGURES.groupBox, icon: ICONS.grouping },
  AndJunction: { figure: OBJECT_FIGURES.andJunction, icon: ICONS.andJunction },
  OrJunction: { figure: OBJECT_FIGURES.orJunction, icon: ICONS.orJunction },
  Unknown: { figure: BOX_FIGURES.square, icon: ICONS.unknown },
};
