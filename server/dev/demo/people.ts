import type { Role } from '../../src/modules/users/tables.js';

export const demoStoreNames = ['Riverside', 'Old Town', 'Market Hall'] as const;
export const demoGradeNames = ['Trainee', 'Staff', 'Senior', 'Manager'] as const;
export const demoCourseNames = ['Kitchen', 'Floor'] as const;

type DemoPerson = [
  localPart: string,
  displayName: string,
  role: Role,
  store?: (typeof demoStoreNames)[number],
  grade?: (typeof demoGradeNames)[number],
  course?: (typeof demoCourseNames)[number],
];

export const demoPeople: DemoPerson[] = [
  ['alex', 'Alex Rivera', 'admin'],
  ['priya', 'Priya Raman', 'admin'],
  ['sam', 'Sam Okafor', 'manager', 'Riverside', 'Manager', 'Floor'],
  ['mina', 'Mina Sato', 'staff', 'Riverside', 'Staff', 'Kitchen'],
  ['dario', 'Dario Ortiz', 'staff', 'Riverside', 'Staff', 'Floor'],
  ['kei', 'Kei Tanaka', 'staff', 'Riverside', 'Trainee', 'Kitchen'],
  ['ana', 'Ana Lima', 'staff', 'Riverside', 'Senior', 'Floor'],
  ['jun', 'Jun Park', 'staff', 'Riverside', 'Staff', 'Kitchen'],
  ['rosa', 'Rosa Bianchi', 'staff', 'Riverside', 'Staff', 'Floor'],
  ['theo', 'Theo Novak', 'staff', 'Riverside', 'Senior', 'Kitchen'],
  ['zoe', 'Zoë Dubois', 'staff', 'Riverside', 'Trainee', 'Floor'],
  ['hanako', '髙橋 花子', 'staff', 'Riverside', 'Staff', 'Kitchen'],
  ['max', 'Maximilian Featherstonehaugh-Adeyemi', 'staff', 'Riverside', 'Staff', 'Floor'],
  ['lena', 'Lena Fischer', 'staff', 'Riverside', 'Staff', 'Floor'],
  ['omar', 'Omar Haddad', 'staff', 'Riverside', 'Senior', 'Kitchen'],
  ['ivy', 'Ivy Chen', 'staff', 'Riverside', 'Trainee', 'Floor'],
  ['grace', 'Grace Mensah', 'manager', 'Old Town', 'Manager', 'Kitchen'],
  ['luca', 'Luca Moretti', 'staff', 'Old Town', 'Senior', 'Kitchen'],
  ['noor', 'Noor Rahman', 'staff', 'Old Town', 'Staff', 'Floor'],
  ['ben', 'Ben Carter', 'staff', 'Old Town', 'Staff', 'Kitchen'],
  ['sofia', 'Sofía Núñez', 'staff', 'Old Town', 'Senior', 'Floor'],
  ['tariq', 'Tariq Aziz', 'staff', 'Old Town', 'Trainee', 'Kitchen'],
  ['emma', 'Emma Lindqvist', 'staff', 'Old Town', 'Staff', 'Floor'],
  ['yuto', 'Yuto Mori', 'staff', 'Old Town', 'Staff', 'Kitchen'],
  ['chloe', 'Chloe Martin', 'staff', 'Old Town', 'Trainee', 'Floor'],
  ['andre', 'André Silva', 'staff', 'Old Town', 'Staff', 'Kitchen'],
  ['maya', 'Maya Goldberg', 'staff', 'Old Town', 'Staff', 'Floor'],
  ['finn', "Finn O'Brien", 'staff', 'Old Town', 'Staff', 'Floor'],
  ['daniel', 'Daniel Kowalski', 'manager', 'Market Hall', 'Manager', 'Floor'],
  ['aiko', 'Aiko Kobayashi', 'staff', 'Market Hall', 'Senior', 'Kitchen'],
  ['marcus', 'Marcus Reed', 'staff', 'Market Hall', 'Staff', 'Kitchen'],
  ['ines', 'Inês Costa', 'staff', 'Market Hall', 'Staff', 'Floor'],
  ['ravi', 'Ravi Patel', 'staff', 'Market Hall', 'Senior', 'Floor'],
  ['linh', 'Linh Nguyễn', 'staff', 'Market Hall', 'Staff', 'Kitchen'],
  ['jack', 'Jack Sullivan', 'staff', 'Market Hall', 'Trainee', 'Kitchen'],
  ['amara', 'Amara Diallo', 'staff', 'Market Hall', 'Staff', 'Floor'],
  ['pablo', 'Pablo Herrera', 'staff', 'Market Hall', 'Staff', 'Kitchen'],
  ['nina', 'Nina Petrova', 'staff', 'Market Hall', 'Trainee', 'Floor'],
  ['eli', 'Eli Brooks', 'staff', 'Market Hall', 'Staff', 'Floor'],
  ['sara', 'Sara Yilmaz', 'staff', 'Market Hall', 'Staff', 'Kitchen'],
];
