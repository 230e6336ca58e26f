import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

// A device without a motor rejects these calls, and the control works all the same.
const withoutMotor = (): void => undefined;

export const haptics = {
  tick: (): void => void selectionAsync().catch(withoutMotor),
  commit: (): void => void impactAsync(ImpactFeedbackStyle.Medium).catch(withoutMotor),
};
