import type { SidebarItem } from './sidebarItems';

type ItemName = SidebarItem['name'];

/** The sidebar items that a route belongs under. A role's sidebar has at most one of them. */
const PARENT_NAMES: Partial<Record<ItemName, ItemName[]>> = {
  AuditLog: ['Setup'],
  CheckInDetail: ['Today'],
  CohortForm: ['Setup'],
  Cohorts: ['Setup'],
  Competency: ['Competencies'],
  CompetencyForm: ['Competencies'],
  Credential: ['CredentialGrid', 'Students'],
  CredentialTypeForm: ['Setup'],
  Evaluate: ['ReviewQueue'],
  HolidayForm: ['Setup'],
  InviteForm: ['People'],
  Invites: ['People'],
  LectureForm: ['Lectures'],
  LectureRoster: ['Lectures'],
  Member: ['People'],
  ProgramSettings: ['Setup'],
  ProgramSettingsSection: ['Setup'],
  RosterImport: ['People'],
  RotationForm: ['Rotations'],
  SbarAssignment: ['Setup'],
  SbarAssignmentForm: ['Setup'],
  SbarAssignments: ['Setup'],
  SignOffSkill: ['ReviewQueue'],
  SiteForm: ['Sites'],
  SkillForm: ['Competencies'],
  SkillsMatrix: ['Reports'],
  StudentDetail: ['People', 'Students'],
  Sync: ['You'],
  Thread: ['Chat', 'Threads'],
  VerifyCheckIns: ['ReviewQueue'],
  WriteFeedback: ['People', 'Students'],
};

/**
 * The last of `routeNames` that the sidebar lists. A reloaded URL has only Home beneath it, so in
 * place of Home the top route selects the item that it belongs under.
 */
export function getSelectedName(itemNames: ItemName[], routeNames: ItemName[]): ItemName {
  const isListed = (name: ItemName): boolean => itemNames.includes(name);
  const openedName = routeNames.filter(isListed).at(-1) ?? 'Home';
  if (openedName !== 'Home') return openedName;
  return PARENT_NAMES[routeNames.at(-1) ?? 'Home']?.find(isListed) ?? 'Home';
}
