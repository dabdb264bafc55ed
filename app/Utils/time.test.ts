import { at } from '../tests/support/data';
import { describeInEachZone } from '../tests/support/phone';
import { momentText, timeOfDayText } from './time';

describeInEachZone(() => {
  test('a moment names its day unless that is today, and its date after a week', () => {
    const moments = [at('00:00'), at('23:59'), at('23:59', -1), at('08:00', 1), at('07:00', -7)];
    expect(moments.map((moment) => momentText(moment, Date.now(), 'h24'))).toEqual([
      '00:00',
      '23:59',
      'Mon 23:59',
      'Wed 08:00',
      '3 Mar 07:00',
    ]);
  });
});

test('the 12-hour clock turns at noon and midnight', () => {
  expect(['00:05', '11:59', '12:00', '23:30'].map((time) => timeOfDayText(time, 'h12'))).toEqual([
    '12:05 AM',
    '11:59 AM',
    '12:00 PM',
    '11:30 PM',
  ]);
});
