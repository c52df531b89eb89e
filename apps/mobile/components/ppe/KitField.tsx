import type { Worker } from '@treile/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { OptionRow } from '@/components/ui/OptionRow';
import { Row } from '@/components/ui/Row';
import type { FieldBinding } from '@/hooks/form';
import { itemsIn, sizeFor, sizeKey, useCatalogue, type Kit } from '@/hooks/ppe';

interface KitFieldProps extends FieldBinding<Kit> {
  crew: Worker[];
}

/** The items that everyone gets, and each person's sizes, which start as their last ones. */
export function KitField({ crew, value: kit, error, onChange }: KitFieldProps): ReactElement {
  const catalogue = useCatalogue();
  const setQuantity = (name: string, quantity: number): void =>
    onChange({ ...kit, quantities: { ...kit.quantities, [name]: quantity } });
  return (
    <>
      <Field label="Elementos de protección" error={error}>
        <View>
          {catalogue.map(({ id, name }) => {
            const quantity = kit.quantities[name] ?? 0;
            return (
              <Row key={id} gap={0}>
                <Column grow>
                  <OptionRow
                    label={name}
                    checked={quantity > 0}
                    onPress={() => setQuantity(name, quantity > 0 ? 0 : 1)}
                  />
                </Column>
                {quantity > 0 && (
                  <>
                    <IconButton
                      icon="notApplicable"
                      label={`Menos: ${name}`}
                      onPress={() => setQuantity(name, quantity - 1)}
                    />
                    <AppText variant="strong">{quantity}</AppText>
                    <IconButton icon="add" label={`Más: ${name}`} onPress={() => setQuantity(name, quantity + 1)} />
                  </>
                )}
              </Row>
            );
          })}
        </View>
      </Field>
      {itemsIn(kit, catalogue)
        .filter(({ sized }) => sized && crew.length > 0)
        .map((item) => (
          <Field key={item.id} label={`Talla: ${item.name}`}>
            {crew.map((worker) => (
              <Row key={worker.id}>
                <AppText grow>{worker.name}</AppText>
                <Input
                  label={`Talla de ${item.name} para ${worker.name}`}
                  autoCapitalize="characters"
                  maxLength={20}
                  value={sizeFor(kit, worker, item)}
                  onChange={(size) => onChange({ ...kit, sizes: { ...kit.sizes, [sizeKey(worker, item)]: size } })}
                  style={styles.size}
                />
              </Row>
            ))}
          </Field>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  size: { width: 88 },
});
