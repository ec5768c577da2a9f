import { blankCheck, blankTemplate, raiseCheck, templateProblems, tidyTemplate } from '@jobsite/shared/checklists';
import { putRecord } from '@jobsite/shared/records';
import { CHECK_TEMPLATES, MAX_CHECKS, type CheckTemplate, type SiteCheck } from '@jobsite/shared/types';
import { useState, type ReactElement } from 'react';
import { ActionButton, Callout, NoRecord, ScreenFrame, TextField } from '../../components/base';
import { CheckEditCard } from '../../components/checklists/CheckEditCard';
import { newId } from '../../device/ids';
import { useCheckTemplate } from '../../hooks/useCheckTemplate';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useText } from '../../hooks/useText';
import { tell } from '../../stores/messages-store';
import { goTo, stepBack, type RouteProps } from '../../stores/router';
import { saveChanges } from '../../stores/saving';

interface TemplateFormProps {
  /** What the form starts from. */
  source: CheckTemplate | null;
  /** Whether saving replaces `source`, or makes a new template. */
  replaces: boolean;
}

function TemplateForm({ source, replaces }: TemplateFormProps): ReactElement {
  const t = useText();
  const [initial] = useState(() =>
    source ? { ...source, id: replaces ? source.id : newId() } : blankTemplate(newId()),
  );
  const [template, setTemplate] = useState(initial);
  const [attempted, setAttempted] = useState(false);
  const [addedId, setAddedId] = useState<string>();
  const allowLeaving = useLeaveGuard(template !== initial);
  const problems = attempted ? templateProblems(template) : [];

  const changeItems = (change: (items: SiteCheck[]) => SiteCheck[]): void =>
    setTemplate((current) => ({ ...current, items: change(current.items) }));

  const handleAdd = (): void => {
    const check = blankCheck(newId());
    setAddedId(check.id);
    changeItems((items) => [...items, check]);
  };

  const handleSave = async (): Promise<void> => {
    setAttempted(true);
    const [problem] = templateProblems(template);
    // The field itself may be scrolled out of sight.
    if (problem) return tell({ key: problem === 'name' ? 'checklist.needsName' : 'checklist.needsItem', tone: 'note' });
    if (!(await saveChanges(putRecord(CHECK_TEMPLATES, tidyTemplate(template))))) return;
    allowLeaving();
    tell({ key: 'common.saved' });
    if (replaces) stepBack();
    else goTo({ screen: 'CheckTemplate', params: { id: template.id } }, 'replace');
  };

  return (
    <ScreenFrame
      title={t(replaces ? 'checklist.editTemplate' : 'checklist.newTemplate')}
      testID="template-form-screen"
      footer={<ActionButton icon="check" label={t('common.save')} testID="save-template-btn" onPress={handleSave} />}
    >
      <TextField
        label={t('common.name')}
        value={template.name}
        error={problems.includes('name') ? t('checklist.needsName') : undefined}
        testID="template-name-input"
        onChangeText={(name) => setTemplate({ ...template, name })}
      />
      {template.items.map((check, index) => (
        <CheckEditCard
          key={check.id}
          check={check}
          index={index}
          autoFocus={check.id === addedId}
          onChange={(changed) => changeItems((items) => items.map((item) => (item.id === check.id ? changed : item)))}
          onRaise={() => changeItems((items) => raiseCheck(items, index))}
          onDelete={() => changeItems((items) => items.filter(({ id }) => id !== check.id))}
        />
      ))}
      {problems.includes('items') && <Callout accent="red" text={t('checklist.needsItem')} />}
      <ActionButton
        kind="outline"
        icon="plus"
        label={t('checklist.addItem')}
        disabled={template.items.length >= MAX_CHECKS}
        testID="add-item-btn"
        onPress={handleAdd}
      />
    </ScreenFrame>
  );
}

export default function CheckTemplateFormScreen({ route }: RouteProps<'CheckTemplateForm'>): ReactElement {
  const t = useText();
  const { id, copyOf } = route.params;
  const sourceId = id ?? copyOf;
  const source = useCheckTemplate(sourceId);

  if (sourceId !== undefined && !source) {
    return (
      <ScreenFrame title={t('checklist.template')} testID="template-form-screen">
        <NoRecord record={source} />
      </ScreenFrame>
    );
  }
  return <TemplateForm source={source ?? null} replaces={id !== undefined && !source?.builtIn} />;
}
