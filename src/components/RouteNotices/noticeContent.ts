import type { PlanOptions } from '../../domain/plan/routePlan';
import type { IconName } from '../Icon';
import type { TextContext } from '../textContext';

export interface NoticeContext extends TextContext {
    /** When given, no action offers a start time before it. */
    nowMs?: number;
}

interface NoticeAction {
    label: string;
    /** The options that the action sets. */
    options: PlanOptions;
}

export interface NoticeContent {
    icon: IconName;
    tone: 'neutral' | 'warning' | 'danger';
    title: string;
    /** Replaces `title` on a chip when space is short. */
    shortTitle?: string;
    message: string;
    action?: NoticeAction;
}
