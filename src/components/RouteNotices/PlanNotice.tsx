import type { ReactElement } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { changeOptionsWithUndo } from '../../store/planning/optionEditing';
import { Notice } from '../Notice';
import type { NoticeContent } from './noticeContent';

interface PlanNoticeProps {
    content: NoticeContent;
    /** Called after the notice's action has changed the plan. */
    onActionApplied?(): void;
}

export function PlanNotice({ content, onActionApplied }: PlanNoticeProps): ReactElement {
    const dispatch = useAppDispatch();
    const { icon, tone, title, message, action } = content;
    const button = action && {
        label: action.label,
        onPress(): void {
            dispatch(changeOptionsWithUndo(action.options));
            onActionApplied?.();
        },
    };
    return <Notice icon={icon} tone={tone} title={title} message={message} action={button} />;
}
