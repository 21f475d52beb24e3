import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { barcodeFormSchema } from '../../domain/barcode';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FormField } from '../forms/FormField';
import { TextField } from '../forms/TextField';

/** Takes typed digits. It validates on submit, since a partly typed barcode is not yet a mistake. */
export function BarcodeForm({ onBarcodeRead }) {
  const form = useForm({
    defaultValues: { barcode: '' },
    resolver: valibotResolver(barcodeFormSchema),
  });
  const submitForm = form.handleSubmit(({ barcode }) => {
    Keyboard.dismiss();
    onBarcodeRead(barcode);
  });
  const { isSubmitSuccessful } = form.formState;
  useEffect(() => {
    if (isSubmitSuccessful) {
      form.reset();
    }
  }, [form, isSubmitSuccessful]);

  return (
    <FormProvider {...form}>
      <Card>
        <FormField
          name="barcode"
          component={TextField}
          label="Barcode"
          hint="Type the digits under the bars."
          inputMode="numeric"
          returnKeyType="search"
          onSubmitEditing={() => submitForm()}
        />
        <Button
          label="Look up"
          icon="magnify"
          variant="outlined"
          onPress={() => submitForm()}
        />
      </Card>
    </FormProvider>
  );
}
