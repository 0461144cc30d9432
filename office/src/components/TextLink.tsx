import { Link, type LinkProps } from 'react-router';

/** Within a sentence it is underlined, so that colour isn't its only sign. */
export function TextLink(props: LinkProps) {
  return (
    <Link
      className="font-medium text-accent hover:underline [:is(p,[role=status])_&]:underline"
      {...props}
    />
  );
}
