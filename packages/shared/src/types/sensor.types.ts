export type SensorRoutes = Record<'Level' | 'Plumb' | 'Protractor' | 'Slope' | 'Flashlight' | 'Noise', undefined>;
