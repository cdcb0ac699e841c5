import { DeviceTimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

test('the native picker gets the time on today’s date, whose UTC offset Hermes knows', () => {
  jest.useFakeTimers({ now: new Date('2027-05-04T21:00:00') });

  const picker = DeviceTimePicker({ value: '08:00' });

  expect(picker.props.value).toEqual(new Date('2027-05-04T08:00:00'));
});
