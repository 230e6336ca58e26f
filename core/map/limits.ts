export const LIMITS = {
  minPoints: 2,
  points: 500,
  annotations: 100,
  titleLength: 60,
  annotationLength: 200,
  noteLength: 300,
  undoSteps: 100,
} as const;
