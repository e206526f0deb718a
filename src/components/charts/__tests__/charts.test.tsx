import { fireEvent, render, screen } from '@testing-library/react-native';
import { BarChart } from '../BarChart';
import { LineChart } from '../LineChart';

// The chart library starts timers that it does not clear on unmount.
jest.useFakeTimers();

const createPoints = (values) => values.map((value) => ({ value, valueText: `${value}`, label: '' }));

describe.each([
  ['a bar chart', BarChart, {}],
  ['an area chart', LineChart, { variant: 'area' }],
])('%s', (_, Chart, props) => {
  test.each([[[3, 0, 5]], [[0, 0]]])('draws %j at finite positions once it has a width', (values) => {
    render(<Chart {...props} label="Chart" points={createPoints(values)} />);
    const emptyLength = JSON.stringify(screen.toJSON()).length;

    fireEvent(screen.getByLabelText('Chart'), 'layout', { nativeEvent: { layout: { width: 300 } } });

    const tree = JSON.stringify(screen.toJSON(), (_key, value) => (Number.isNaN(value) ? 'NaN' : value));
    expect(tree.length).toBeGreaterThan(emptyLength);
    expect(tree).not.toContain('NaN');
  });
});
