export const panel = {
  /** North, east, south and west. */
  cardinalLetters: 'NESW',
  tags: {
    speed: { air: 'AS', ground: 'GS' },
    altitude: { gps: 'GPS', baro: 'BARO' },
    heading: { gps: 'TRK', magnetometer: 'HDG' },
    reference: { magnetic: 'MAG', true: 'TRUE' },
  },
  labels: {
    speed: { air: 'Estimated airspeed, {{unit}}', ground: 'Ground speed, {{unit}}' },
    altitude: { gps: 'GPS altitude, {{unit}}', baro: 'Barometric altitude, {{unit}}' },
    verticalSpeed: 'Vertical speed, {{unit}}',
    heading: { gps: 'Track, degrees', magnetometer: 'Heading, degrees' },
    slip: 'Slip ball',
  },
} as const;
