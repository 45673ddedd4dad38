// A table is `{ layouts, rows }`: JSON records without their repeated field names.
// A layout is a record whose values are null, and a row is `[layoutIndex, values]`.

function isRecord(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function getLayout(record) {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [
      name,
      isRecord(value) ? getLayout(value) : null,
    ]),
  );
}

function listValues(record) {
  return Object.values(record).map(value =>
    isRecord(value) ? listValues(value) : value,
  );
}

function buildRecord(layout, values) {
  const record = {};
  Object.keys(layout).forEach((name, index) => {
    record[name] = layout[name]
      ? buildRecord(layout[name], values[index])
      : values[index];
  });
  return record;
}

export function packRecords(records) {
  const indexByLayoutJson = new Map();
  const rows = records.map(record => {
    const layoutJson = JSON.stringify(getLayout(record));
    if (!indexByLayoutJson.has(layoutJson)) {
      indexByLayoutJson.set(layoutJson, indexByLayoutJson.size);
    }
    return [indexByLayoutJson.get(layoutJson), listValues(record)];
  });
  const layouts = [...indexByLayoutJson.keys()].map(json => JSON.parse(json));
  return { layouts, rows };
}

export function unpackRecords({ layouts, rows }) {
  return rows.map(([layoutIndex, values]) =>
    buildRecord(layouts[layoutIndex], values),
  );
}
