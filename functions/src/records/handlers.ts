export { setSkillOptInHandler } from './setSkillOptIn';
