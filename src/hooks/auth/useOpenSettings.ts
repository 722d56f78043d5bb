import { requestScreenAccess } from '../../store/thunks/auth/approvalThunks';
import { useAppDispatch } from '../app/reduxHooks';
import { useAppNavigation } from '../app/useAppNavigation';

export function useOpenSettings(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return async () => {
    if ((await dispatch(requestScreenAccess({ type: 'settings' }))).ok) {
      navigation.navigate('Settings');
    }
  };
}
