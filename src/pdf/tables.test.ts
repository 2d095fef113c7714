import { renderTable } from './tables';

it('repeats the header in each block of a long table', () => {
  const blocks = renderTable({
    title: 'Events',
    rows: [1, 2, 3],
    rowsPerBlock: 2,
    columns: [{ header: 'Time', renderCell: String }],
  });

  expect(blocks.map(({ source }) => source.includes('<th>Time</th>'))).toEqual([true, true]);
});
