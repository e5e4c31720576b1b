import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DisplayNameField } from '../shared/DisplayNameField';
import { useDisplayNameForm } from '../shared/useDisplayNameForm';
import { InviteHeading } from './InviteHeading';

export function NameStep(): ReactElement {
  const form = useDisplayNameForm();
  return (
    <>
      <InviteHeading title="What’s your name?" message="Your partner sees it beside your tasks." />
      <Card className="gap-3.5">
        <DisplayNameField form={form} onSubmitEditing={form.saveName} autoFocus />
        <Button label="Continue" onPress={form.saveName} />
      </Card>
    </>
  );
}
