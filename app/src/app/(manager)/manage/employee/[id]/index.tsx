import { loadManagerScreen } from '@/features/shell/load-manager-screen';

export default loadManagerScreen('UserScreen');
