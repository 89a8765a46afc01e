import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {settingsChanged, type SettingsState} from '../../store/settingsSlice';

export function useSetting<Name extends keyof SettingsState>(
  name: Name,
): [SettingsState[Name], (value: SettingsState[Name]) => void] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector(state => state.settings[name]),
    value => dispatch(settingsChanged({[name]: value})),
  ];
}
