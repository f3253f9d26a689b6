import type { PlanOptions } from '../../domain/plan/routePlan';
import type { IconName } from '../Icon';

export interface NoticeAction {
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
