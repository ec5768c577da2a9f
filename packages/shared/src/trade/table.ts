type Widened<Cell> = Cell extends number ? number : Cell;

type Row<Columns extends readonly string[], Cells extends readonly unknown[]> = {
  readonly [Index in keyof Columns & `${number}` as Columns[Index] & string]: Widened<Cells[Index & keyof Cells]>;
};

/** Names the cells of each row. A null cell means "does not exist or is not confirmed", never zero. */
export function table<
  const Columns extends readonly string[],
  const Rows extends readonly { readonly [Index in keyof Columns]: unknown }[],
>(columns: Columns, rows: Rows): readonly Row<Columns, Rows[number]>[] {
  return rows.map(
    (cells) => Object.fromEntries(columns.map((name, index) => [name, cells[index]])) as Row<Columns, Rows[number]>,
  );
}
