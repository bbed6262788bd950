import * as v from 'valibot';
import { LIMITS } from '../limits';
import { createTypedTextSchema, DateSchema, EmailSchema, UuidSchema } from '../primitives';

export const RoleSchema = v.picklist(['operator', 'admin']);
export type Role = v.InferOutput<typeof RoleSchema>;

export const AccountStatusSchema = v.picklist(['active', 'needsUpdate', 'suspended']);
export type AccountStatus = v.InferOutput<typeof AccountStatusSchema>;

export const NameSchema = v.pipe(
  createTypedTextSchema(LIMITS.nameLength),
  v.nonEmpty('Enter a name.'),
);

export const PasswordSchema = v.pipe(
  v.string(),
  v.nonEmpty('Enter your password.'),
  v.maxLength(LIMITS.passwordMaxLength, `Use at most ${LIMITS.passwordMaxLength} characters.`),
);

export const NewPasswordSchema = v.pipe(
  PasswordSchema,
  v.minLength(LIMITS.passwordMinLength, `Use at least ${LIMITS.passwordMinLength} characters.`),
);

export const UserSchema = v.object({
  id: UuidSchema,
  email: v.string(),
  displayName: v.string(),
  orgId: UuidSchema,
  orgName: v.string(),
  role: RoleSchema,
  agreementValidUntil: DateSchema,
  accountStatus: AccountStatusSchema,
  /** Who suspended the account. An administrator cannot undo a suspension by the service. */
  suspendedBy: v.nullable(v.picklist(['service', 'admin'])),
  /** True while the password is a one-time password. */
  mustChangePassword: v.boolean(),
});
export type User = v.InferOutput<typeof UserSchema>;

export const CredentialsSchema = v.object({ email: EmailSchema, password: PasswordSchema });
export type Credentials = v.InferOutput<typeof CredentialsSchema>;

export const PasswordChangeSchema = v.object({
  currentPassword: PasswordSchema,
  newPassword: NewPasswordSchema,
});
export type PasswordChange = v.InferOutput<typeof PasswordChangeSchema>;

export const NewUserSchema = v.object({
  email: EmailSchema,
  displayName: NameSchema,
  role: RoleSchema,
});
export type NewUser = v.InferOutput<typeof NewUserSchema>;

export const UserChangeSchema = v.partial(v.object({ role: RoleSchema, suspended: v.boolean() }));
export type UserChange = v.InferOutput<typeof UserChangeSchema>;
