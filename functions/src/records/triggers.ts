import { createCallable } from '../core/triggers';
import { setSkillOptInHandler } from './setSkillOptIn';

export const setSkillOptIn = createCallable(setSkillOptInHandler);
