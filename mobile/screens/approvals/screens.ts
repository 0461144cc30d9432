import { ApprovalsScreen } from './ApprovalsScreen';

export const approvalScreens = { Approvals: ApprovalsScreen };
