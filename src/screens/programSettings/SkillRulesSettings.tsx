import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { skillRulesFormSchema } from '@domain/program/settingsForms';
import { formatCount } from '@domain/text';

import { Card } from '@/components/Card';
import { SwitchField } from '@/components/form/Switch';
import { NumberField } from '@/components/form/TextField';
import { useMember } from '@/contexts/MemberContext';
import { useSkills } from '@/hooks/useProgramData';

import { SettingsForm } from './SettingsForm';

export function SkillRulesSettings(): ReactElement {
  const { program } = useMember();
  const form = useForm({ resolver: zodResolver(skillRulesFormSchema), defaultValues: program });
  const electives = useSkills().data?.filter(({ required, archived }) => !required && !archived);
  const offerText = electives
    ? ` You offer ${formatCount(electives.length, 'optional skill')}.`
    : '';
  return (
    <SettingsForm section="skills" form={form}>
      <NumberField
        control={form.control}
        name="minElectiveSkills"
        label="Minimum optional skills"
        inputMode="numeric"
        hint={`Each student completes at least this many, besides the required skills.${offerText}`}
      />
      <Card>
        <SwitchField
          control={form.control}
          name="allowsEvidencePhotos"
          label="Allow evidence photos"
          hint="Students can attach a photo to a skill attempt. Turn this off if your sites forbid photos."
        />
      </Card>
    </SettingsForm>
  );
}
