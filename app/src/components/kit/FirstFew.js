import { useState } from 'react';
import Button from './Button.js';

const FEW = 12;

/** The start of a list that sits among other things in a `Scroll`, with a button for the rest. */
export default function FirstFew({ items, children: renderItem }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? items : items.slice(0, FEW);
  return (
    <>
      {shown.map(renderItem)}
      {shown.length < items.length && (
        <Button
          compact
          kind="quiet"
          title={`Show all ${items.length}`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
