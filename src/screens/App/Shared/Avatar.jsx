import { Medallion } from '#components/atoms/Medallion';
import { usePerson } from '#hooks/directory/useDirectory';
import { useMediaSource } from '#hooks/media/useMedia';

const Portrait = ({ person, ...look }) => (
  <Medallion name={person.full_name} source={useMediaSource(person.avatar_path)} {...look} />
);

export const AvatarOf = ({ person, size }) => {
  if (!person || person.erased) return <Medallion icon="person" tone="grey" size={size} />;
  const look = { size, tone: person.active ? 'blue' : 'grey' };
  return person.avatar_path ? (
    <Portrait person={person} {...look} />
  ) : (
    <Medallion name={person.full_name} {...look} />
  );
};

export const Avatar = ({ id, size }) => <AvatarOf person={usePerson(id)} size={size} />;
