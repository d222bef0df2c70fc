import { createListEntries } from './listEntries';

const sections = {
  getKey: (name) => name[0],
  getHeader: (key, names) => ({ title: key, detail: String(names.length) }),
};

test('each section has a header and rows that know its ends', () => {
  const entries = createListEntries(['Ana', 'Anca', 'Radu'], (name) => name, sections);

  expect(entries).toMatchObject([
    { type: 'header' },
    { item: 'Ana', isFirst: true, isLast: false },
    { item: 'Anca', isFirst: false, isLast: true },
    { type: 'header' },
    { item: 'Radu', isFirst: true, isLast: true },
  ]);
});

test("a header is built from its section's items", () => {
  const [entry] = createListEntries(['Ana', 'Anca', 'Radu'], (name) => name, sections);

  expect(entry.getHeader()).toEqual({ title: 'A', detail: '2' });
});

test('entry keys are unique when a section key recurs', () => {
  const entries = createListEntries(['Ana', 'Radu', 'Anca'], (name) => name, sections);

  expect(new Set(entries.map((entry) => entry.key)).size).toBe(entries.length);
});
