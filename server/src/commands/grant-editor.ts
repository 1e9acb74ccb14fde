import { CodeRequest } from '../auth/dto/auth.dto';
import { validateInput } from '../common/validation';
import { UsersModule } from '../users/users.module';
import { UsersService } from '../users/users.service';
import { runWithModule } from './command-context';
import { runCommand } from './run-command';

runCommand(async () => {
  const commandArguments = process.argv.slice(2);
  if (commandArguments.length !== 1) throw new Error('Usage: npm run editor:grant -- EMAIL');
  const { email } = await validateInput(CodeRequest, { email: commandArguments[0] });
  await runWithModule(UsersModule, (context) => context.get(UsersService).grantEditor(email));
  console.log(`${email} is an editor`);
});
