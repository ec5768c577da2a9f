import type { ContentPack, Label } from './content.types';

type Shelves<Group extends keyof ContentPack> = Partial<Record<Label, readonly (keyof ContentPack[Group])[]>>;

// prettier-ignore
export const GLOSSARY_SHELVES: Shelves<'glossary'> = {
  electrical: [
    'voltage', 'current', 'resistance', 'watt', 'ampacity', 'voltageDrop', 'cable', 'live', 'neutral', 'ground',
    'breaker', 'fuse', 'rcd', 'panel', 'outlet', 'switch', 'junctionBox', 'conduit', 'shortCircuit', 'threePhase',
    'connector', 'battery', 'plug', 'lamp', 'cableTie',
  ],
  plumbing: [
    'pipe', 'valve', 'checkValve', 'reliefValve', 'faucet', 'fitting', 'elbow', 'tee', 'trap', 'drain', 'ventPipe',
    'fall', 'gasket', 'threadTape', 'solder', 'pex', 'pvc', 'backflow', 'waterHammer', 'waterHeater', 'pump', 'hose',
    'toilet', 'sink', 'gutter',
  ],
  hvac: [
    'hvac', 'airConditioner', 'heatPump', 'boiler', 'radiator', 'thermostat', 'duct', 'damper', 'airFilter',
    'refrigerant', 'compressor', 'condenser', 'evaporator', 'condensate', 'btu', 'cfm', 'airChanges', 'flue',
    'insulation', 'vaporBarrier',
  ],
  concrete: [
    'concrete', 'cement', 'sand', 'gravel', 'rebar', 'mesh', 'cover', 'formwork', 'slab', 'foundation', 'column',
    'curing', 'slump', 'screed', 'controlJoint', 'expansionJoint', 'admixture', 'honeycomb', 'subbase', 'backfill',
    'asphalt',
  ],
  masonry: [
    'brick', 'block', 'stone', 'mortar', 'lime', 'plaster', 'render', 'grout', 'tile', 'tileAdhesive', 'course',
    'bond', 'pointing', 'lintel', 'wallTie', 'dpc', 'weepHole', 'efflorescence', 'bearingWall',
  ],
  carpentry: [
    'timber', 'plywood', 'osb', 'mdf', 'stud', 'joist', 'beam', 'rafter', 'truss', 'batten', 'pitch', 'onCenter',
    'plumb', 'miter', 'kerf', 'grain', 'shim', 'baseboard', 'hinge', 'door', 'window', 'roof', 'stairs',
  ],
  fasteners: [
    'nail', 'screw', 'bolt', 'nut', 'washer', 'anchor', 'rivet', 'thread', 'pilotHole', 'countersink', 'torque',
  ],
  materials: [
    'drywall', 'filler', 'paint', 'primer', 'varnish', 'glue', 'sealant', 'foam', 'tape', 'flashing', 'waterproofing',
    'steel', 'glass', 'rope', 'chain', 'tarp',
  ],
  siteSafety: [
    'ppe', 'hazard', 'riskAssessment', 'toolboxTalk', 'permit', 'competentPerson', 'nearMiss', 'sds', 'guardrail',
    'toeBoard', 'shoring', 'workingLoad', 'signaler', 'exclusionZone', 'assemblyPoint', 'decibel',
  ],
};

// prettier-ignore
export const TOOL_SHELVES: Shelves<'tools'> = {
  handTools: [
    'hammer', 'sledgehammer', 'mallet', 'screwdriver', 'pliers', 'cutters', 'boltCutters', 'stripper', 'crimper',
    'wrench', 'adjustable', 'pipeWrench', 'ratchet', 'torqueWrench', 'hexKey', 'saw', 'hacksaw', 'knife', 'snips',
    'pipeCutter', 'tileCutter', 'chisel', 'plane', 'file', 'sandpaper', 'clamp', 'vise', 'crowbar', 'axe', 'stapler',
  ],
  measuring: [
    'tapeMeasure', 'level', 'laser', 'square', 'chalkLine', 'plumbBob', 'caliper', 'pencil', 'multimeter', 'tester',
    'detector',
  ],
  siteTools: [
    'trowel', 'float', 'puttyKnife', 'brush', 'roller', 'caulkGun', 'shovel', 'pickaxe', 'rake', 'wheelbarrow',
    'bucket', 'broom', 'ladder',
  ],
  powerTools: [
    'drill', 'drillBit', 'hammerDrill', 'impactDriver', 'grinder', 'circularSaw', 'jigsaw', 'miterSaw', 'tableSaw',
    'recipSaw', 'chainsaw', 'sander', 'nailGun', 'jackhammer', 'mixer', 'compactor', 'heatGun', 'welder', 'blowtorch',
    'generator', 'extensionCord',
  ],
  protective: [
    'hardHat', 'gloves', 'glasses', 'faceShield', 'weldingHelmet', 'earProtection', 'mask', 'boots', 'vest',
    'harness', 'kneePads', 'overalls', 'extinguisher', 'firstAidKit',
  ],
};

/** Reference cards that are written out. These are listed under Tools, and all the others under Safety. */
export const TOOL_CARDS: readonly (keyof ContentPack['cards'])[] = ['grits', 'blades', 'discTypes', 'drillSpeeds'];
